from collections.abc import AsyncIterator, Iterable
from tempfile import TemporaryFile
from typing import IO

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

from plenum.data_import.exports.workbooks import ExportSheet, write_workbook

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
CHUNK_BYTES = 256 * 1024


def build_workbook_response(file_name: str, sheets: Iterable[ExportSheet]) -> StreamingHttpResponse:
    """Write sheets to a temporary file within the request's transaction, then stream the file."""
    output_file = TemporaryFile()  # noqa: SIM115 (stream_file closes it)
    write_workbook(output_file, sheets)
    headers = {
        "Content-Type": XLSX_CONTENT_TYPE,
        "Content-Length": output_file.tell(),
        "Content-Disposition": content_disposition_header(as_attachment=True, filename=file_name),
    }
    return StreamingHttpResponse(stream_file(output_file), headers=headers)


# Under ASGI, Django reads a synchronous iterator, such as FileResponse's, into memory first.
async def stream_file(file: IO[bytes]) -> AsyncIterator[bytes]:
    with file:
        file.seek(0)
        while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
            yield chunk
