"""An A4 document with the bundled fonts. Lengths are in millimetres."""

import unicodedata
from pathlib import Path
from typing import cast

from fpdf import FPDF
from fpdf.bidi import auto_detect_base_direction
from fpdf.enums import TextDirection
from fpdf.fonts import TTFFont

from plenum.report_pdf import theme
from plenum.report_pdf.formatting import format_line

FONT_DIRECTORY = Path(__file__).parent / "fonts"
# The Unicode name of a letter includes its script, as in "TAMIL LETTER KA".
FONT_BY_SCRIPT = {
    "ARABIC": "NotoSansArabic",
    "BENGALI": "NotoSansBengali",
    "DEVANAGARI": "NotoSansDevanagari",
    "GUJARATI": "NotoSansGujarati",
    "GURMUKHI": "NotoSansGurmukhi",
    "KANNADA": "NotoSansKannada",
    "MALAYALAM": "NotoSansMalayalam",
    "MEETEI MAYEK": "NotoSansMeeteiMayek",
    "OL CHIKI": "NotoSansOlChiki",
    "ORIYA": "NotoSansOriya",
    "TAMIL": "NotoSansTamil",
    "TELUGU": "NotoSansTelugu",
}
EMOJI_FONT = "NotoEmoji"
# fpdf2 would replace its default alias, "{nb}", in users' text too. prepare_text replaces these
# private-use characters.
PAGE_COUNT_ALIAS = "\ue000\ue001"
MISSING_GLYPH = "□"


def get_fallback_font_name(character: str) -> str:
    name = unicodedata.name(character, "")
    return next((font for script, font in FONT_BY_SCRIPT.items() if script in name), EMOJI_FONT)


def get_alignment(text: str) -> str:
    return "R" if auto_detect_base_direction(text) == TextDirection.RTL else "L"


def is_zero_width(character: str) -> bool:
    """Joiners, direction marks and variation selectors need no glyph."""
    name = unicodedata.name(character, "")
    return unicodedata.category(character) == "Cf" or name.startswith("VARIATION SELECTOR")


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
        self.fallback_font_names: list[str] = []
        self.last_fallback_font: str | None = None
        self.has_missing_glyphs = False
        # Inter's contextual alternates would draw the letter in "2x4" as a multiplication sign.
        self.set_text_shaping(features={"calt": False})
        self.set_variant(theme.BODY)

    def set_variant(self, variant: theme.TextVariant) -> None:
        self.set_font("Inter", variant.font_style, variant.size_pt)
        self.set_text_color(variant.color)

    def prepare_text(self, text: str) -> str:
        """Return text as one drawable line, and load the fonts that it needs."""
        # fpdf2 would draw the digit of a keycap emoji beside its frame.
        line = format_line(text).replace("\N{COMBINING ENCLOSING KEYCAP}", "")
        return "".join(map(self.prepare_character, line))

    def prepare_character(self, character: str) -> str:
        if is_zero_width(character) or self.has_glyph(character):
            return character
        self.load_fallback_font(get_fallback_font_name(character))
        if self.has_glyph(character):
            return character
        # fpdf2 would omit the character, with no sign of it on the page.
        self.has_missing_glyphs = True
        return MISSING_GLYPH

    def has_glyph(self, character: str) -> bool:
        # Inter has symbols of its own at private-use code points.
        return unicodedata.category(character) != "Co" and any(
            ord(character) in cast(TTFFont, font).cmap for font in self.fonts.values()
        )

    def load_fallback_font(self, font_name: str) -> None:
        # fpdf2 parses and embeds every font that is added, used or not.
        if font_name not in self.fallback_font_names:
            self.add_font(font_name, "", FONT_DIRECTORY / f"{font_name}-Regular.ttf")
            self.fallback_font_names.append(font_name)
            self.set_fallback_fonts(self.fallback_font_names, exact_match=False)

    def get_fallback_font(self, char: str, style: str = "") -> str | None:
        """Keep a joiner in the font of the preceding letter, so that they are shaped together."""
        if not is_zero_width(char):
            self.last_fallback_font = super().get_fallback_font(char, style)
        return self.last_fallback_font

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
