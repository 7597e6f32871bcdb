"""Decodes an upload and re-encodes it as upright JPEG files without metadata."""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from tickwell.core import limits
from tickwell.core.errors import ApiError, ErrorCode, InvalidFieldError
from tickwell.photos.schemas import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
THUMBNAIL_EDGE = 320


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > limits.MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        image.thumbnail((limits.MAX_PHOTO_EDGE, limits.MAX_PHOTO_EDGE))
        image.load()
        apply_orientation(image)
    except Image.DecompressionBombError as error:
        message = f"file has more than {limits.MAX_PHOTO_PIXELS} pixels"
        raise InvalidFieldError("file", "too_many_pixels", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise InvalidFieldError("file", "not_an_image", message) from error
    return image


def apply_orientation(image: Image.Image) -> None:
    """Pillow re-serialises the other EXIF tags while rotating, and fails on a malformed one."""
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def render_photo(content: bytes) -> dict[PhotoSize, bytes]:
    if len(content) > limits.MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {limits.MAX_PHOTO_BYTES} bytes")
    image = convert_to_rgb(decode_image(content))
    image.info.clear()
    full_size = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE), reducing_gap=1)
    return {PhotoSize.FULL: full_size, PhotoSize.THUMBNAIL: encode_jpeg(image)}
