from alembic import command
from alembic.config import Config
from sqlalchemy import Connection


def upgrade_database(connection: Connection) -> None:
    """Apply all pending migrations inside the transaction of `connection`."""
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "tickwell:migrations")
    command.upgrade(config, "head")
