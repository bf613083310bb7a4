"""A copy of the database and the file storage. Restoring it is faster than repeating requests."""

from sqlalchemy import text

from thirdhalf.core.database import open_transaction
from thirdhalf.core.models import Model
from thirdhalf.core.rate_limits import get_rate_limiter
from thirdhalf.core.runtime import get_services


def execute_together(statements, parameters=None):
    """Run `statements` as one, which checks the foreign keys once, at its end."""
    clauses = [f"step_{index} AS ({statement})" for index, statement in enumerate(statements)]
    with open_transaction() as db:
        db.execute(text(f"WITH {', '.join(clauses)} SELECT 1"), parameters)


def list_file_paths():
    return [item["path"] for item in get_services().file_storage.list().collect()]


def clear_stored_data():
    get_rate_limiter().shared_counters.storage.reset()
    get_services().file_storage.delete(list_file_paths())
    # DELETE is faster than TRUNCATE on small tables.
    execute_together(f"DELETE FROM {name}" for name in Model.metadata.tables)


def build_insertion(table):
    columns = ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)
    source = f"json_populate_recordset(NULL::{table.name}, :{table.name})"
    return f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM {source}"


class Snapshot:
    def __init__(self):
        storage = get_services().file_storage
        self.files = {path: bytes(storage.get(path).bytes()) for path in list_file_paths()}
        with open_transaction() as db:
            self.json_by_table = {
                name: rows
                for name in Model.metadata.tables
                if (rows := db.scalar(text(f"SELECT json_agg(source)::text FROM {name} source")))
            }

    def restore_data(self):
        clear_stored_data()
        tables = [Model.metadata.tables[name] for name in self.json_by_table]
        execute_together(map(build_insertion, tables), self.json_by_table)
        for path, content in self.files.items():
            get_services().file_storage.put(path, content)
