from io import BytesIO

from PIL import Image

from tests.support.api import generate_id
from tests.support.tasks import save_draft


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", color=0, **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def attach_photo_id(user, task):
    """Make the task's first answer name a new photo, and return the photo's id."""
    photo_id = generate_id()
    save_draft(user, task, photoIds=[photo_id])
    return photo_id


def post_photo(user, content=None, **fields):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return user.request("POST", "/photos", data=fields, files={"file": file})
