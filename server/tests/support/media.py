"""Encodes and uploads image files."""

from io import BytesIO

from PIL import Image


def encode_image(image_format="JPEG", size=(80, 60)):
    buffer = BytesIO()
    Image.new("RGB", size, "teal").save(buffer, image_format)
    return buffer.getvalue()


def upload_file(member, media_id, content):
    fields = {"id": media_id, "orgId": str(member.org_id)}
    return member.post("/media", data=fields, files={"file": ("photo.jpg", content, "image/jpeg")})
