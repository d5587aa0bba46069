"""The page frame, letterhead, headings and tables of a report."""

from collections.abc import Sequence

from fpdf import FontFace

from plenum.dealer.models import Dealer
from plenum.report_pdf import theme
from plenum.report_pdf.document import PAGE_COUNT_ALIAS, Document, get_alignment
from plenum.report_pdf.formatting import format_address, format_timestamp
from plenum.report_pdf.images import load_image
from plenum.reports.models import ServiceReport

MARGIN = 15
FOOTER_HEIGHT = 20
GUTTER = 5
LOGO_SIZE = (40, 18)
TITLE_WIDTH = 50
PAGE_LABEL_WIDTH = 30
# A table's header row and a first row of two lines.
MIN_SECTION_HEIGHT = 20
HEADING_HEIGHT = 12

Cell = str | tuple[str, FontFace]


class ReportDocument(Document):
    def __init__(self, report: ServiceReport, dealer: Dealer) -> None:
        super().__init__(title=f"Service report {report.number}", author=dealer.name)
        self.report = report
        self.dealer = dealer
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, FOOTER_HEIGHT)
        self.set_draw_color(theme.DIVIDER)
        self.add_page()

    def header(self) -> None:
        with self.local_context(fill_color=theme.PRIMARY):
            self.rect(0, 0, self.w, 4, style="F")
        if self.page_no() == 1:
            self.draw_letterhead()
        else:
            self.set_y(10)
            self.draw_text(self.dealer.name, theme.CAPTION, max_line_count=1)
        self.ln(4)

    def footer(self) -> None:
        self.set_y(-14)
        self.line(MARGIN, self.y - 2, self.w - MARGIN, self.y - 2)
        reference = f"Service report {self.report.number} · {self.report.equipment.serial_no}"
        self.draw_text(reference, theme.CAPTION, width=self.epw - PAGE_LABEL_WIDTH)
        self.set_y(-14)
        page_label = f"Page {self.page_no()} of {PAGE_COUNT_ALIAS}"
        self.cell(0, theme.CAPTION.line_height, page_label, align="R")

    def draw_letterhead(self) -> None:
        title_x = self.w - MARGIN - TITLE_WIDTH
        self.set_xy(title_x, MARGIN)
        for text, variant in [
            ("Service report", theme.TITLE),
            (f"No. {self.report.number}", theme.HEADING),
            (format_timestamp(self.report.submitted_at), theme.CAPTION),
        ]:
            self.draw_text(text, variant, width=TITLE_WIDTH, align="R")

        self.set_xy(MARGIN, MARGIN)
        if self.dealer.logo:
            self.draw_logo()
        width = title_x - GUTTER - self.x
        self.draw_text(self.dealer.name, theme.TITLE, width=width)
        if self.dealer.address:
            self.draw_text(format_address(self.dealer.address), theme.CAPTION, width=width)
        if self.dealer.helpline:
            self.draw_text(f"Helpline {self.dealer.helpline}", theme.CAPTION, width=width)
        self.set_y(max(self.y, MARGIN + LOGO_SIZE[1]))

    def draw_logo(self) -> None:
        """Draw the logo at the cursor and move to its right."""
        logo = self.dealer.logo
        max_width, height = LOGO_SIZE
        width = min(max_width, height * logo.width / logo.height)
        image = load_image(logo.name, "PNG")
        self.image(image, self.x, self.y, width, height, keep_aspect_ratio=True)
        self.set_x(self.x + width + GUTTER)

    def reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def draw_heading(self, title: str, *, content_height: float = MIN_SECTION_HEIGHT) -> None:
        """Start a section, on a new page unless content_height fits below the heading."""
        self.reserve_height(HEADING_HEIGHT + content_height)
        self.ln(5)
        self.draw_text(title, theme.HEADING)
        self.ln(1.5)

    def draw_table(
        self,
        rows: Sequence[Sequence[Cell]],
        *,
        column_widths: Sequence[float],
        headings: Sequence[str] = (),
    ) -> None:
        """Draw rows, repeating headings on each page. column_widths are proportions."""
        self.set_variant(theme.BODY)
        with self.table(
            borders_layout="HORIZONTAL_LINES",
            col_widths=column_widths,
            first_row_as_headings=bool(headings),
            headings_style=theme.INFO_CELL,
            line_height=theme.BODY.line_height,
            padding=(1, 2),
            text_align="LEFT",
            v_align="TOP",
        ) as table:
            if headings:
                table.row(headings)
            for cells in rows:
                row = table.row()
                for cell in cells:
                    text, style = (cell, None) if isinstance(cell, str) else cell
                    row.cell(self.prepare_text(text), align=get_alignment(text), style=style)
