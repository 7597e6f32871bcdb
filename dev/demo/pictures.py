"""Draws the demo's photos."""

from io import BytesIO

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 1200, 900
TILE_SIZE = 150


def draw_freezer(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rounded_rectangle((300, 60, 900, 960), 36, fill="#9aa5b1")
    canvas.rounded_rectangle((335, 95, 865, 800), 24, fill="#cbd2d9", outline="#323f4b", width=22)
    canvas.rounded_rectangle((780, 280, 812, 600), 16, fill="#616e7c")
    canvas.rectangle((520, 775, 660, 802), fill="#9aa5b1")
    canvas.line((515, 788, 590, 830, 620, 880), fill="#323f4b", width=22, joint="curve")


def draw_basin(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rounded_rectangle((220, 400, 980, 820), 70, fill="#ffffff", outline="#9aa5b1", width=10)
    canvas.ellipse((300, 470, 900, 760), fill="#9ccbe3", outline="#cbd2d9", width=26)
    canvas.line((520, 420, 520, 230, 640, 230, 640, 310), fill="#7b8794", width=44, joint="curve")


SUBJECTS = {"freezer": draw_freezer, "basin": draw_basin}


def draw_picture(subject: str) -> bytes:
    image = Image.new("RGB", (WIDTH, HEIGHT), "#dfe8e6")
    canvas = ImageDraw.Draw(image)
    for offset in range(0, WIDTH, TILE_SIZE):
        canvas.line((offset, 0, offset, HEIGHT), fill="#c3d0cd", width=5)
        canvas.line((0, offset, WIDTH, offset), fill="#c3d0cd", width=5)
    SUBJECTS[subject](canvas)
    buffer = BytesIO()
    image.save(buffer, "JPEG")
    return buffer.getvalue()
