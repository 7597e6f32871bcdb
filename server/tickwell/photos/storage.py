"""Photo files under PHOTO_DIRECTORY."""

import asyncio
import os
import tempfile
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from tickwell.photos.schemas import PhotoSize


class PhotoDirectoryError(Exception):
    pass


def check_photo_directory(photo_directory: Path) -> None:
    try:
        photo_directory.mkdir(parents=True, exist_ok=True)
        with tempfile.TemporaryFile(dir=photo_directory) as file:
            file.write(b"0")
    except OSError as error:
        message = f"PHOTO_DIRECTORY {photo_directory} is not writable: {error.strerror}"
        raise PhotoDirectoryError(message) from error


def build_remote_key(*, org_id: UUID, record_id: UUID, photo_id: UUID) -> str:
    return f"{org_id}/{record_id.hex[:2]}/{record_id}_{photo_id}.jpg"


def get_photo_path(photo_directory: Path, remote_key: str, size: PhotoSize) -> Path:
    path = photo_directory / remote_key
    return path if size is PhotoSize.FULL else path.with_suffix(".thumbnail.jpg")


def has_photo_files(photo_directory: Path, remote_key: str) -> bool:
    return all(get_photo_path(photo_directory, remote_key, size).is_file() for size in PhotoSize)


def sync_directory(directory: Path) -> None:
    """Make the renames in `directory` survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        temporary_path.unlink(missing_ok=True)


async def write_photo_files(
    photo_directory: Path, remote_key: str, content_by_size: dict[PhotoSize, bytes]
) -> None:
    for size, content in content_by_size.items():
        await write_atomically(get_photo_path(photo_directory, remote_key, size), content)
    await asyncio.to_thread(sync_directory, (photo_directory / remote_key).parent)
