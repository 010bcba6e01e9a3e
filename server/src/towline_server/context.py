"""The resources that one worker process shares between its requests."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import SecretStr
from sqlalchemy import Engine

from towline_server.database import SessionFactory
from towline_server.mail import Mailer
from towline_server.sync.notifications import ChangeListener


@dataclass(frozen=True)
class AppContext:
    jwt_secret: SecretStr
    engine: Engine
    # Shares the pool of `engine`. Runs a statement without the round trips of BEGIN and COMMIT.
    autocommit_engine: Engine
    session_factory: SessionFactory
    mailer: Mailer
    change_listener: ChangeListener


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.state.context
    return context


# Routes open their own transaction. A dependency that yields a session would commit after the
# response has been sent, so a failed commit would still answer 200.
Context = Annotated[AppContext, Depends(get_context)]
