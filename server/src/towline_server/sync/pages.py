"""The SQL of a pull: the next page of a coach's changes, in revision order."""

from uuid import UUID

from sqlalchemy import Connection, Executable, bindparam, func, literal_column, select, union_all

from towline_server.sync.changes import Change, Deletion
from towline_server.sync.rows import CHANGE_ENVELOPE_BYTES, convert_row_to_upsert
from towline_server.sync.tables import RECORD_TABLES, TOMBSTONES

MAX_PAGE_BYTES = 512 * 1024
MAX_PAGE_CHANGES = 500


def build_page_bounds_query() -> Executable:
    """Select the page's last revision in each table: (entity, revision), or null for tombstones."""
    sources = [(table, f"'{entity}'", "size_bytes") for entity, table in RECORD_TABLES.items()]
    sources.append((TOMBSTONES, "NULL", str(CHANGE_ENVELOPE_BYTES)))
    candidates = (
        union_all(
            *(
                select(
                    literal_column(entity).label("entity"),
                    table.c.revision,
                    literal_column(size).label("size_bytes"),
                )
                .where(
                    table.c.coach_id == bindparam("coach_id"), table.c.revision > bindparam("since")
                )
                .order_by(table.c.revision)
                .limit(MAX_PAGE_CHANGES)
                for table, entity, size in sources
            )
        )
        .order_by("revision")
        .limit(MAX_PAGE_CHANGES)
        .subquery()
    )
    page_bytes = func.sum(candidates.c.size_bytes).over(order_by=candidates.c.revision)
    totals = select(candidates, page_bytes.label("page_bytes")).subquery()
    is_first = totals.c.page_bytes == totals.c.size_bytes
    return (
        select(totals.c.entity, func.max(totals.c.revision))
        .where(is_first | (totals.c.page_bytes <= MAX_PAGE_BYTES))
        .group_by(totals.c.entity)
    )


PAGE_BOUNDS_QUERY = build_page_bounds_query()


def read_page(connection: Connection, coach_id: UUID, since: int) -> dict[int, Change]:
    """Return the changes of the page after `since`, by revision."""
    changes: dict[int, Change] = {}
    bounds = connection.execute(PAGE_BOUNDS_QUERY, {"coach_id": coach_id, "since": since}).all()
    for entity, last_revision in bounds:
        table = RECORD_TABLES[entity] if entity else TOMBSTONES
        rows = connection.execute(
            select(table).where(
                table.c.coach_id == coach_id, table.c.revision.between(since + 1, last_revision)
            )
        )
        for row in rows:
            changes[row.revision] = (
                convert_row_to_upsert(entity, row._asdict())
                if entity
                else Deletion(entity=row.entity, entity_id=row.id, op="delete")
            )
    return changes
