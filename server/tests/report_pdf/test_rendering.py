from datetime import UTC, datetime

import pytest
from django.core.files.base import ContentFile

from plenum.dealer.models import Dealer
from plenum.report_pdf.document import Document
from plenum.report_pdf.rendering import render_report_pdf
from tests.factories import DraftFactory, build_image
from tests.report_pdf.helpers import (
    build_check,
    build_photos,
    build_reading,
    count_images,
    create_signed_report,
    extract_text,
    read_pages,
)


def render_text(**fields):
    return extract_text(render_report_pdf(create_signed_report(**fields)))


def test_three_photos_are_drawn_with_captions_and_signature():
    report = create_signed_report(files=build_photos(["Gauge", "Filter", ""]))

    pdf = render_report_pdf(report)

    assert count_images(pdf) == 4
    assert "1. Gauge 2. Filter Photo 3" in extract_text(pdf)


@pytest.mark.parametrize("text", ["₹1,250", "रमेश", "<b>x</b>", "**x** [a](b)", "{nb}"])
def test_user_text_is_rendered_literally(text):
    assert f"Work done {text} Parts replaced" in render_text(work_done=text)


def test_fonts_cover_the_main_indian_scripts():
    letters = "क ক ક ਕ ಕ ക କ க క ᱥ ꯃ"

    text = render_text(work_done=letters)

    assert letters in text


@pytest.mark.parametrize("character", ["ٹ", "ے", "👍", "🔧"])
def test_urdu_letter_or_emoji_is_printed(character):
    assert character in render_text(work_done=character)


def test_urdu_paragraph_is_aligned_to_right_margin():
    [page] = read_pages(render_report_pdf(create_signed_report(work_done="ٹھیک ہے")))

    lines = page.extract_text(extraction_mode="layout").splitlines()

    [urdu_line] = [line for line in lines if "ٹ" in line]
    assert urdu_line.startswith(" " * 40)


def test_joiner_has_font_of_preceding_character():
    pdf = Document(title="", author="")
    text = pdf.prepare_text("क 👨\N{ZERO WIDTH JOINER}🔧")

    assert pdf.get_string_width(text) == pytest.approx(pdf.get_string_width("क 👨"))


@pytest.mark.parametrize("character", ["压", "\N{THAI CHARACTER MAI EK}", "\ue000"])
def test_character_without_glyph_is_marked(character):
    assert "Tested □ twice" in render_text(work_done=f"Tested {character} twice")


@pytest.mark.parametrize(("work_done", "has_notice"), [("压", True), ("👍", False)])
def test_character_without_glyph_is_explained(work_done, has_notice):
    text = render_text(work_done=work_done)

    assert ("Open the report in the Plenum app to read it." in text) == has_notice


@pytest.mark.parametrize("text", ["\x07", "\t", "\u200d", "\u202e", "\u2066", "\u0301", "مرحبا"])
def test_control_and_directional_characters_do_not_break_rendering(text):
    assert "Sign-off" in render_text(work_done=text, checklist=[build_check(comment=text)])


def test_letterhead_has_dealer_details():
    Dealer.objects.create(name="Western Air", address="Plot 4,\r\nPune", helpline="1800 123")

    assert "Western Air Plot 4, Pune Helpline 1800 123" in render_text()


def test_letterhead_has_dealer_logo():
    Dealer.objects.create(name="Western Air", logo=ContentFile(build_image(color="blue"), "a.jpg"))

    assert count_images(render_report_pdf(create_signed_report())) == 2


def test_details_identify_customer_and_equipment():
    draft = DraftFactory(
        job__equipment__serial_no="004512", job__equipment__customer__company_name="Kaveri"
    )

    text = render_text(draft=draft, running_hours=125000)

    assert f"No. {draft.number}" in text
    assert "Customer Kaveri" in text
    assert "Serial number 004512" in text
    assert "Running hours 1,25,000 h" in text


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"value": 10.0}, "10 bar 6 to 10 bar OK"),
        ({"value": 12.25, "out_of_range": True}, "12.25 bar 6 to 10 bar Out of range"),
        ({"value": 0.0, "min": None}, "0 bar Up to 10 bar"),
        ({"value": -40.0, "min": -70, "max": None}, "−40 bar At least −70 bar"),
        ({"min": None, "max": None}, "7.5 bar No set range"),
    ],
)
def test_reading_has_range_and_flag(overrides, expected_text):
    text = render_text(parameters=[build_reading(**overrides)])

    assert f"Discharge pressure {expected_text}" in text


def test_check_has_comment_and_result():
    text = render_text(checklist=[build_check(result="failed", comment="Torn")])

    assert "Air filter Torn Failed" in text


def test_summary_counts_findings():
    text = render_text(
        parameters=[build_reading(out_of_range=True)],
        checklist=[build_check(result=result) for result in ["failed", "failed", "attention"]],
    )

    assert "1 reading out of range, 2 checks failed, 1 check needs attention" in text


def test_documents_are_listed():
    text = render_text(files=[("document", "Valve certificate", b"%PDF-1.4".ljust(2048))])

    assert "Valve certificate PDF 2.0 KB" in text


def test_times_are_in_the_configured_time_zone():
    text = render_text(submitted_at=datetime(2027, 1, 10, 20, 30, tzinfo=UTC))

    assert "Submitted 11 Jan 2027, 02:00 IST" in text


@pytest.mark.parametrize("is_corrected", [True, False])
def test_correction_after_signing_is_stated(is_corrected):
    text = render_text(is_corrected_after_signing=is_corrected)

    assert ("This report was corrected after signing." in text) == is_corrected


@pytest.mark.parametrize(
    ("lat", "lng", "expected_text"),
    [(None, None, "Location not captured"), (0, 73.8478, "Location 0.0000, 73.8478")],
)
def test_location_is_stated(lat, lng, expected_text):
    assert expected_text in render_text(lat=lat, lng=lng)


def test_every_page_is_numbered():
    text = render_text(checklist=[build_check()] * 40)

    assert "Page 1 of 2" in text
    assert "Page 2 of 2" in text


def test_largest_report_omits_nothing():
    report = create_signed_report(
        parameters=[build_reading()] * 60,
        checklist=[build_check()] * 100,
        files=build_photos(["Gauge"] * 30),
    )

    pdf = render_report_pdf(report)

    text = extract_text(pdf)
    assert (text.count("Discharge pressure"), text.count("Air filter")) == (60, 100)
    assert count_images(pdf) == 31


@pytest.mark.parametrize("comment", ["‱" * 1000, "‱\n" * 500], ids=["no_spaces", "line_breaks"])
def test_comment_of_maximum_length_is_complete(comment):
    text = render_text(checklist=[build_check(comment=comment)])

    assert text.count("‱") == comment.count("‱")


def test_large_photo_is_reduced():
    report = create_signed_report(files=[("photo", "", build_image(size=(1600, 1200)))])

    pages = read_pages(render_report_pdf(report))

    assert max(file.image.size for file in pages[0].images) == (800, 600)
