"""The production entry point: `uvicorn tickwell.main:app`."""

from tickwell.application import create_app
from tickwell.core.settings import ApiSettings

app = create_app(ApiSettings())
