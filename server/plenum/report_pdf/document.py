"""An A4 document with the bundled fonts. Lengths are in millimetres."""

from pathlib import Path
from typing import cast

from fpdf import FPDF

from plenum.report_pdf import theme
from plenum.report_pdf.formatting import format_line

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FALLBACK_SCRIPTS = [
    "Devanagari",
    "Bengali",
    "Gujarati",
    "Gurmukhi",
    "Kannada",
    "Malayalam",
    "Oriya",
    "Tamil",
    "Telugu",
]
# fpdf2 would replace its default alias, "{nb}", in users' text too. format_line removes these
# private-use characters.
PAGE_COUNT_ALIAS = "\ue000\ue001"


class Document(FPDF):
    def __init__(self, *, title: str, author: str) -> None:
        super().__init__(format="A4")
        self.set_title(title)
        self.set_author(author)
        self.set_creator("Plenum")
        self.set_lang("en-IN")
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.c_margin = 0

        self.add_font("Inter", "", FONT_DIRECTORY / "Inter-Regular.ttf")
        self.add_font("Inter", "B", FONT_DIRECTORY / "Inter-SemiBold.ttf")
        for script in FALLBACK_SCRIPTS:
            self.add_font(script, "", FONT_DIRECTORY / f"NotoSans{script}-Regular.ttf")
        self.set_fallback_fonts(FALLBACK_SCRIPTS, exact_match=False)
        # Inter's contextual alternates would draw the letter in "2x4" as a multiplication sign.
        self.set_text_shaping(features={"calt": False})
        self.set_variant(theme.BODY)

    def set_variant(self, variant: theme.TextVariant) -> None:
        self.set_font("Inter", variant.font_style, variant.size_pt)
        self.set_text_color(variant.color)

    def draw_text(
        self,
        text: str,
        variant: theme.TextVariant = theme.BODY,
        *,
        width: float = 0,
        align: str = "L",
        max_line_count: int | None = None,
    ) -> None:
        """Draw one wrapped paragraph and move below it. A width of 0 extends to the margin."""
        self.set_variant(variant)
        text = format_line(text)
        if max_line_count:
            lines = self.wrap_text(text, variant, width=width)
            if len(lines) > max_line_count:
                text = "\n".join(lines[:max_line_count])[:-3] + "…"
        self.multi_cell(width, variant.line_height, text, align=align, new_x="LEFT", new_y="NEXT")

    def wrap_text(self, text: str, variant: theme.TextVariant, *, width: float) -> list[str]:
        self.set_variant(variant)
        # A dry run does not restore the cursor if it is nested in another, as in a page header.
        lines = self.multi_cell(
            width,
            text=format_line(text),
            align="L",
            dry_run=True,
            output="LINES",
            new_x="LEFT",
            new_y="TOP",
        )
        return cast(list[str], lines)
