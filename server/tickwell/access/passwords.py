import secrets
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


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no login."""
    if password_hash is None or len(password.encode()) > limits.MAX_PASSWORD_BYTES:
        password_context.dummy_verify()
        return False
    return password_context.verify(password, password_hash)


def generate_temporary_password() -> str:
    return "".join(
        secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(TEMPORARY_PASSWORD_LENGTH)
    )
