import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url


def build_database_url(database_name):
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    return server_url.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Yield the address of an empty database on the server that DATABASE_URL names."""
    database_name = f"tickwell_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
