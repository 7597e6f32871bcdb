import asyncio
import os
import secrets
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from passlib.context import CryptContext
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from tickwell.core import limits
from tickwell.core.schemas import Storable

# Omits the characters that are easily confused when read aloud or copied: 0, o, 1, i and l.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
TEMPORARY_PASSWORD_LENGTH = 14

password_context = CryptContext(schemes=["bcrypt"])
# Its own threads, which leave a core and the request thread pool to other work.
hashing_executor = ThreadPoolExecutor(max(1, (os.cpu_count() or 1) - 1), "password-hashing")


def validate_password_size(password: str) -> str:
    if len(password.encode()) > limits.MAX_PASSWORD_BYTES:
        raise PydanticCustomError(
            "password_too_long",
            "Password should have at most {max_bytes} bytes in UTF-8",
            {"max_bytes": limits.MAX_PASSWORD_BYTES},
        )
    return password


NewPassword = Annotated[
    str,
    StringConstraints(min_length=limits.MIN_PASSWORD_LENGTH),
    Storable,
    AfterValidator(validate_password_size),
]


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(hashing_executor.submit(password_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no login."""
    if password_hash is None or len(password.encode()) > limits.MAX_PASSWORD_BYTES:
        await asyncio.wrap_future(hashing_executor.submit(password_context.dummy_verify))
        return False
    return await asyncio.wrap_future(
        hashing_executor.submit(password_context.verify, password, password_hash)
    )


def generate_temporary_password() -> str:
    return "".join(
        secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(TEMPORARY_PASSWORD_LENGTH)
    )
