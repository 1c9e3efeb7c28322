from alembic import context

from varco.command_errors import report_command_errors
from varco.extensions import Base, db

with report_command_errors():
    connection = db.engine.connect()

with connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
