from tickwell.access.passwords import NewPassword
from tickwell.core.schemas import InputSchema, LongText, Schema
from tickwell.users.schemas import CurrentUserRead, Login


class SignInRequest(InputSchema):
    login: Login
    password: LongText


class RefreshTokenRequest(InputSchema):
    refresh_token: LongText


class PasswordChange(InputSchema):
    current_password: LongText
    new_password: NewPassword


class SessionRead(Schema):
    access_token: str
    refresh_token: str
    user: CurrentUserRead
