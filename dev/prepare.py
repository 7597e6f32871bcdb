"""Checks the prerequisites of `npm run dev`, migrates the database and loads the demo once."""

import sys

import redis
from sqlalchemy.exc import DBAPIError

from dev.databases import create_migrated_database
from dev.demo.load import load_demo
from tickwell.core.clock import get_current_time
from tickwell.core.settings import ApiSettings, WorkerSettings


def prepare_environment() -> None:
    try:
        redis.Redis.from_url(WorkerSettings().redis_url).ping()
        create_migrated_database()
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable; start it or set REDIS_URL. {error}")
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable; start it or set DATABASE_URL. {cause}")
    load_demo(ApiSettings(), get_current_time())


if __name__ == "__main__":
    prepare_environment()
