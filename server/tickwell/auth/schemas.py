from tickwell.auth.passwords import NewPassword
from tickwell.schemas import LongText, Schema
from tickwell.users.schemas import CurrentUserRead, Login


class SignInRequest(Schema):
    login: Login
    password: LongText


class RefreshTokenRequest(Schema):
    refresh_token: LongText


class PasswordChange(Schema):
    current_password: LongText
    new_password: NewPassword


class SessionRead(Schema):
    access_token: str
    refresh_token: str
    user: CurrentUserRead
