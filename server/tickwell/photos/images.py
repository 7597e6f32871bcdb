"""Decodes an upload and re-encodes it as upright JPEG files without metadata."""

import asyncio
import math
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from tickwell.core import limits
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError
from tickwell.photos.schemas import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
THUMBNAIL_EDGE = 320
MAX_DECODING_BYTES = 300_000_000
TILE_EDGE = 1_024

# malloc keeps freed blocks of Pillow's default 16 MiB, but returns larger ones to the system.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]
# One thread, so that a process holds at most one decoded image.
decoding_executor = ThreadPoolExecutor(1, "photo-decoding")


def estimate_decoding_bytes(image: Image.Image) -> int:
    """libjpeg can buffer two bytes per sample, and WebP is decoded through four RGBA copies."""
    bytes_per_pixel = {"PNG": 4, "WEBP": 16}.get(image.format or "", 2 * len(image.getbands()))
    row_pointer_bytes = 8
    # A decoder also keeps a few rows of its own, which matters in a very wide image.
    return (image.width * bytes_per_pixel + row_pointer_bytes) * (image.height + 8)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # Converting 16-bit grey directly would clip every value above 255 to white.
        image = image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")


def reduce_to_rgb(image: Image.Image) -> Image.Image:
    """Shrink a large image tile by tile, because converting it whole would copy all of it."""
    factor = max(image.size) // limits.MAX_PHOTO_EDGE
    if factor <= 1:
        return convert_to_rgb(image)
    reduced = Image.new("RGB", (math.ceil(image.width / factor), math.ceil(image.height / factor)))
    step = math.ceil(TILE_EDGE / factor) * factor
    for top in range(0, image.height, step):
        for left in range(0, image.width, step):
            box = (left, top, min(left + step, image.width), min(top + step, image.height))
            reduced.paste(
                convert_to_rgb(image.crop(box)).reduce(factor), (left // factor, top // factor)
            )
    return reduced


def fit_image(image: Image.Image, max_edge: int) -> Image.Image:
    scale = min(1, max_edge / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image if size == image.size else image.resize(size, reducing_gap=1)


def decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        if (
            source.width * source.height > limits.MAX_PHOTO_PIXELS
            or estimate_decoding_bytes(source) > MAX_DECODING_BYTES
        ):
            raise Image.DecompressionBombError
        source.draft(None, (limits.MAX_PHOTO_EDGE, limits.MAX_PHOTO_EDGE))
        source.load()
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        image = fit_image(reduce_to_rgb(source), limits.MAX_PHOTO_EDGE).copy()
    # Pillow re-serialises the other EXIF tags while rotating, and fails on a malformed one.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def convert_photo(file: BinaryIO) -> dict[PhotoSize, bytes]:
    content = file.read()
    if len(content) > limits.MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {limits.MAX_PHOTO_BYTES} bytes")
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        message = "file has more pixels than the limit for its format"
        raise InvalidFieldError("file", "too_many_pixels", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise InvalidFieldError("file", "not_an_image", message) from error
    return {
        PhotoSize.FULL: encode_jpeg(image),
        PhotoSize.THUMBNAIL: encode_jpeg(fit_image(image, THUMBNAIL_EDGE)),
    }


async def render_photo(file: BinaryIO) -> dict[PhotoSize, bytes]:
    return await asyncio.wrap_future(decoding_executor.submit(convert_photo, file))
