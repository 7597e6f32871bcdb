import json
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
ROUTES = [
    f"{method.upper()} {path}"
    for path, methods in json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"].items()
    for method in methods
]
