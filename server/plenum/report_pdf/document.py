"""An A4 document with the bundled fonts. Lengths are in millimetres."""

import unicodedata
from pathlib import Path
from typing import cast

from fpdf import FPDF
from fpdf.fonts import TTFFont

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
MISSING_GLYPH = "□"
# Joiners, direction marks and variation selectors need no glyph.
ZERO_WIDTH_CATEGORIES = ("Cf", "Mn")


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
        self.loaded_scripts: list[str] = []
        # Inter's contextual alternates would draw the letter in "2x4" as a multiplication sign.
        self.set_text_shaping(features={"calt": False})
        self.set_variant(theme.BODY)

    def set_variant(self, variant: theme.TextVariant) -> None:
        self.set_font("Inter", variant.font_style, variant.size_pt)
        self.set_text_color(variant.color)

    def prepare_text(self, text: str) -> str:
        """Return text as one drawable line, and load the fonts of its scripts."""
        line = format_line(text)
        # The Unicode name of a letter starts with its script, as in "TAMIL LETTER KA".
        scripts = {unicodedata.name(character, "").split(" ")[0].title() for character in line}
        for script in FALLBACK_SCRIPTS:
            # fpdf2 parses and embeds every font that is added, used or not.
            if script in scripts and script not in self.loaded_scripts:
                self.add_font(script, "", FONT_DIRECTORY / f"NotoSans{script}-Regular.ttf")
                self.loaded_scripts.append(script)
                self.set_fallback_fonts(self.loaded_scripts, exact_match=False)
        # fpdf2 would omit a character that no font has, with no sign of it on the page.
        return "".join(
            character if self.is_drawable(character) else MISSING_GLYPH for character in line
        )

    def is_drawable(self, character: str) -> bool:
        return unicodedata.category(character) in ZERO_WIDTH_CATEGORIES or any(
            ord(character) in cast(TTFFont, font).cmap for font in self.fonts.values()
        )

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
        text = self.prepare_text(text)
        # multi_cell shapes the line again after each character to find its breaks.
        if self.get_string_width(text) < width:
            self.cell(width, variant.line_height, text, align=align, new_x="LEFT", new_y="NEXT")
            return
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
            text=self.prepare_text(text),
            align="L",
            dry_run=True,
            output="LINES",
            new_x="LEFT",
            new_y="TOP",
        )
        return cast(list[str], lines)
