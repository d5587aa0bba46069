import pytest

from plenum.products.models import ChecklistTemplate, ParameterTemplate
from tests.factories import ChecklistTemplateFactory, JobFactory, ParameterTemplateFactory

CHECKLIST_PATH = "/admin/products/checklisttemplate/"
PARAMETER_PATH = "/admin/products/parametertemplate/"


def add_parameter_template(client, **cells):
    row = {"label": "Oil level", "unit": "%", "min": "", "max": "", "required": "True"} | cells
    fields = {f"items-{column}": cell for column, cell in row.items()}
    return client.post(f"{PARAMETER_PATH}add/", {"name": "Screw", **fields})


def save_checklist(client, template, rows, **fields):
    """Submit rows, which are (key, label) pairs."""
    return client.post(
        f"{CHECKLIST_PATH}{template.id}/change/",
        {
            "name": template.name,
            "items-key": [key for key, _ in rows],
            "items-label": [label for _, label in rows],
            **fields,
        },
        follow=True,
    )


def test_row_is_stored_with_generated_key(client):
    add_parameter_template(client, min="0", required="False")

    assert ParameterTemplate.objects.get().items == [
        {
            "key": "oil_level",
            "label": "Oil level",
            "unit": "%",
            "min": 0,
            "max": None,
            "required": False,
        }
    ]


@pytest.mark.parametrize(
    ("text", "expected_value"),
    [("7,5", 7.5), ("5,200", 5200), ("1,25,000", 125000), (" 7. ", 7), ("−40", -40)],
)
def test_limit_is_parsed_as_typed(client, text, expected_value):
    add_parameter_template(client, max=text)

    assert ParameterTemplate.objects.get().items[0]["max"] == expected_value


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"min": "10", "max": "6"}, "be below the minimum"),
        ({"max": "7.5.1"}, "Enter a number"),
        ({"max": "NaN"}, "Enter a number"),
        ({"max": "1e20"}, "too many digits"),
        ({"label": ""}, "This field is required"),
        ({"label": "", "unit": ""}, "Add at least one row"),
    ],
)
def test_invalid_row_is_rejected(client, cells, expected_message):
    assert expected_message in add_parameter_template(client, **cells).text


def test_rejected_form_keeps_typed_text(client):
    assert 'value="7.5.1"' in add_parameter_template(client, max="7.5.1").text


def test_form_shows_optional_reading_as_optional(client):
    template = ParameterTemplateFactory()

    response = client.get(f"{PARAMETER_PATH}{template.id}/change/")

    assert response.text.count('<option value="False" selected>') == 1


def test_renamed_and_moved_row_keeps_its_key(client):
    template = ChecklistTemplateFactory()

    save_checklist(client, template, [("", "Belt"), ("", " "), ("air_filter", "Intake filter")])

    assert ChecklistTemplate.objects.get(version=1).items == [
        {"key": "belt", "label": "Belt"},
        {"key": "air_filter", "label": "Intake filter"},
    ]


def test_new_rows_get_distinct_keys(client):
    rows = [("", "Air filter"), ("air_filter", "Intake"), ("", "तेल"), ("", "हवा")]

    save_checklist(client, ChecklistTemplateFactory(), rows)

    assert len({item["key"] for item in ChecklistTemplate.objects.get().items}) == 4


def test_repeated_label_is_rejected(client):
    response = save_checklist(client, ChecklistTemplateFactory(), [("", "Belt"), ("", "belt")])

    assert "“Belt” is listed twice." in response.text


def test_edit_keeps_version_that_job_has_pinned(client):
    job = JobFactory()

    save_checklist(client, job.checklist_template, [("", "Belt")])

    job.refresh_from_db()
    assert job.checklist_template.items == [{"key": "air_filter", "label": "Air filter"}]


def test_edit_of_pinned_version_moves_products_to_next_version(client):
    product = JobFactory().equipment.product

    save_checklist(client, product.checklist_template, [("", "Belt")])

    product.refresh_from_db()
    assert product.checklist_template.version == 2
    assert product.checklist_template.items == [{"key": "belt", "label": "Belt"}]


def test_list_shows_current_version_only(client):
    response = save_checklist(client, JobFactory().checklist_template, [("", "Belt")])

    assert [template.version for template in response.context["cl"].result_list] == [2]


def test_unchanged_items_create_no_version(client):
    template = JobFactory().checklist_template

    save_checklist(client, template, [("air_filter", "Air filter")], name="Screw")

    assert ChecklistTemplate.objects.get().name == "Screw"


def test_superseded_version_cannot_be_edited(client):
    template = JobFactory().checklist_template
    save_checklist(client, template, [("", "Belt")])

    response = save_checklist(client, template, [("", "Fan")])

    assert "has a newer version" in response.text
    assert ChecklistTemplate.objects.count() == 2


def test_save_as_new_copies_template(client):
    template = ChecklistTemplateFactory(name="Screw")

    save_checklist(client, template, [("air_filter", "Air filter")], name="Piston", _saveasnew="1")

    assert sorted(map(str, ChecklistTemplate.objects.all())) == [
        "Piston (version 1)",
        "Screw (version 1)",
    ]
