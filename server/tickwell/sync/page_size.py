import zlib
from collections.abc import Iterable

from pydantic_core import to_json

from tickwell.core import limits
from tickwell.core.schemas import Schema

GZIP_LEVEL = 1
# For the page's other fields, its removed ids and the gzip header.
RESERVED_BYTES = 10_000
MAX_RECORD_BYTES = limits.MAX_COMPRESSED_PAGE_BYTES - RESERVED_BYTES


class PageSizeCounter:
    """Counts the compressed bytes of a page's records."""

    def __init__(self) -> None:
        self.compressor = zlib.compressobj(GZIP_LEVEL)
        self.byte_count = 0
        self.pending_json = b""

    def add_records(self, records: Iterable[Schema]) -> bool:
        """Return whether the page still fits. JSON that fits uncompressed is not compressed."""
        self.pending_json += b"".join(to_json(record, by_alias=True) for record in records)
        if self.byte_count + len(self.pending_json) > MAX_RECORD_BYTES:
            self.byte_count += len(self.compressor.compress(self.pending_json))
            self.byte_count += len(self.compressor.flush(zlib.Z_SYNC_FLUSH))
            self.pending_json = b""
        return self.byte_count <= MAX_RECORD_BYTES
