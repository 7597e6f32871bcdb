import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api import generate_id, parse_error, parse_field_errors
from tests.support.photos import attach_photo_id, encode_image, post_photo
from tests.support.tasks import (
    assign_task,
    build_change,
    build_write,
    push_write,
    read_task,
    review_task,
    save_draft,
    submit_task,
)
from tickwell.photos.storage import write_atomically


@pytest.fixture
def photo_id(employee, task):
    return attach_photo_id(employee, task)


@pytest.fixture
def upload_photo(employee, task, photo_id):
    return lambda content=None: post_photo(employee, content, id=photo_id, taskId=task["id"])


@pytest.fixture
def download_image(manager, photo_id):
    return lambda **params: Image.open(
        BytesIO(manager.get(f"/photos/{photo_id}", **params).content)
    )


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_large_photo_is_scaled_to_a_long_edge_of_1600(upload_photo, download_image):
    upload_photo(encode_image((4000, 2000)))

    assert download_image().size == (1600, 800)


def test_thumbnail_has_a_long_edge_of_320(upload_photo, download_image):
    upload_photo(encode_image((1600, 1200)))

    assert download_image(size="thumbnail").size == (320, 240)


def test_orientation_is_applied(upload_photo, download_image):
    upload_photo(encode_image((64, 48), exif=build_exif(ExifTags.Base.Orientation, 6)))

    assert download_image().size == (48, 64)


def test_metadata_is_stripped(upload_photo, manager, photo_id):
    upload_photo(encode_image(exif=build_exif(ExifTags.Base.Artist, "private"), comment="private"))

    assert b"private" not in manager.get(f"/photos/{photo_id}").raise_for_status().content


def test_transparent_png_becomes_a_jpeg_on_white(upload_photo, download_image):
    upload_photo(encode_image(image_format="PNG", mode="RGBA"))

    image = download_image()
    assert image.format == "JPEG"
    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", encode_image((800, 600))[:2000]], ids=["empty", "text", "truncated"]
)
def test_content_that_is_not_a_complete_image_is_rejected(upload_photo, content):
    assert parse_field_errors(upload_photo(content)) == {"file": "not_an_image"}


def test_more_than_50_megapixels_are_rejected(upload_photo):
    response = upload_photo(encode_image((8000, 7000), "PNG", mode="1"))

    assert parse_field_errors(response) == {"file": "too_many_pixels"}


@pytest.mark.parametrize("byte_count", [10_000_001, 11_000_000])
def test_more_than_10_mb_are_rejected(upload_photo, byte_count):
    assert parse_error(upload_photo(bytes(byte_count))) == (413, "payload_too_large")


def test_more_than_10_photos_per_item_are_rejected(employee, task):
    change = build_change(task["items"][0], photoIds=[generate_id() for _ in range(11)])

    assert push_write(employee, build_write(task, change))["status"] == 422


def test_repeated_upload_keeps_the_first_file(upload_photo, download_image):
    upload_photo(encode_image((64, 48)))

    assert upload_photo(encode_image((10, 10))).is_success
    assert download_image().size == (64, 48)


def test_named_photo_is_pending(manager, task, photo_id):
    assert read_task(manager, task)["pendingPhotoIds"] == [photo_id]


def test_uploaded_photo_is_not_pending(upload_photo, manager, task):
    upload_photo()

    assert read_task(manager, task)["pendingPhotoIds"] == []


def test_upload_to_an_accepted_task_leaves_its_revision(upload_photo, manager, employee, task):
    submit_task(employee, task)
    revision = review_task(manager, task, "accept")["revision"]

    assert upload_photo().is_success
    assert read_task(manager, task)["revision"] == revision


def test_photo_that_no_answer_names_is_rejected(employee, task):
    response = post_photo(employee, id=generate_id(), taskId=task["id"])

    assert parse_field_errors(response) == {"id": "unreferenced_photo"}


def test_naming_another_users_photo_grants_no_access(
    upload_photo, manager, coworker, template, photo_id
):
    upload_photo()
    own_task = assign_task(manager, template, coworker)

    save_draft(coworker, own_task, photoIds=[photo_id])

    assert parse_error(coworker.get(f"/photos/{photo_id}")) == (404, "not_found")


def test_malformed_exif_tag_does_not_prevent_rotation(upload_photo, download_image):
    exif = build_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.XResolution] = 72.0
    rational_entry, ascii_entry = bytes.fromhex("011a0005"), bytes.fromhex("011a0002")

    upload_photo(encode_image((64, 48), exif=exif).replace(rational_entry, ascii_entry))

    assert download_image().size == (48, 64)


@pytest.mark.parametrize(
    ("content", "expected_size"),
    [(encode_image((64, 48), "WEBP"), (64, 48)), (encode_image((1, 4000), "PNG"), (1, 1600))],
    ids=["opaque WebP", "one pixel wide"],
)
def test_unusual_image_is_stored(upload_photo, download_image, content, expected_size):
    upload_photo(content)

    assert download_image().size == expected_size


def test_dark_16_bit_grey_stays_dark(upload_photo, download_image):
    upload_photo(encode_image(image_format="PNG", mode="I;16", color=16 * 256))

    assert download_image().getpixel((0, 0)) == (16, 16, 16)


def test_removed_photo_cannot_be_downloaded(upload_photo, employee, task, photo_id):
    upload_photo()

    save_draft(employee, task, removedPhotoIds=[photo_id])

    assert parse_error(employee.get(f"/photos/{photo_id}")) == (404, "not_found")


def test_repeated_upload_restores_a_missing_file(upload_photo, download_image, settings, photo_id):
    upload_photo()
    for path in settings.photo_directory.rglob(f"*{photo_id}*"):
        path.unlink()

    upload_photo()

    assert download_image().size == (64, 48)


def test_failed_write_leaves_no_temporary_file(tmp_path):
    occupied_path = tmp_path / "photo.jpg"
    occupied_path.mkdir()

    with pytest.raises(IsADirectoryError):
        asyncio.run(write_atomically(occupied_path, b"content"))

    assert list(tmp_path.iterdir()) == [occupied_path]
