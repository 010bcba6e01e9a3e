from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Double, MetaData, Text, Uuid
from sqlalchemy.orm import DeclarativeBase, registry


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention={"ix": "ix_%(table_name)s_%(column_0_N_name)s"}),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text, dimensions=1),
            list[UUID]: ARRAY(Uuid, dimensions=1),
        },
    )
