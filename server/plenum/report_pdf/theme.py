"""The app's colours and the text styles of printed documents. Lengths are in millimetres."""

from dataclasses import dataclass

from fpdf import FontFace

PRIMARY = "#005A8D"
PRIMARY_DARK = "#023E8A"
BACKGROUND = "#F4F7FA"
DIVIDER = "#E5E7EB"
TEXT_PRIMARY = "#1F2937"
TEXT_SECONDARY = "#4B5563"


@dataclass(frozen=True)
class TextVariant:
    size_pt: float
    line_height: float
    color: str
    font_style: str = ""


TITLE = TextVariant(15, 7, PRIMARY_DARK, "B")
HEADING = TextVariant(11, 5.2, PRIMARY, "B")
BODY = TextVariant(9, 4.6, TEXT_PRIMARY)
BODY_STRONG = TextVariant(9, 4.6, TEXT_PRIMARY, "B")
CAPTION = TextVariant(8, 4, TEXT_SECONDARY)

LABEL_CELL = FontFace(color=TEXT_SECONDARY)
STRONG_CELL = FontFace(emphasis="B")
INFO_CELL = FontFace(emphasis="B", color=PRIMARY_DARK, fill_color="#E6F3FF")
SUCCESS_CELL = FontFace(emphasis="B", color="#047857")
WARNING_CELL = FontFace(emphasis="B", color="#78350F", fill_color="#FEF3C7")
DANGER_CELL = FontFace(emphasis="B", color="#7F1D1D", fill_color="#FEE2E2")
