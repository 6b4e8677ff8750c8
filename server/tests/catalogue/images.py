"""Builds and uploads image files."""

from io import BytesIO

from PIL import Image


def encode_image(size=(40, 30), color="teal", mode="RGB", image_format="JPEG", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def upload_file(staff_client, content, path="/staff/pictures"):
    return (await staff_client.post(path, files={"file": ("photo.jpg", content)})).json()
