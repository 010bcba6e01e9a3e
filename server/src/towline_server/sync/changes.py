"""A change is one record's new content or its deletion: an item of a push or of a pull."""

from typing import Annotated, Literal, NamedTuple, Self
from uuid import UUID

from pydantic import Field, TypeAdapter, model_validator

from towline_server.schemas import ApiModel
from towline_server.sync import payloads

Entity = Literal["athlete", "group", "tag", "exercise", "target", "session", "rep", "profile"]


class RecordKey(NamedTuple):
    entity: Entity
    id: UUID


class BaseChange(ApiModel):
    entity: Entity
    entity_id: UUID

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.entity, self.entity_id)


class Deletion(BaseChange):
    op: Literal["delete"]
    payload: None = None


class Upsert(BaseChange):
    op: Literal["upsert"]
    payload: payloads.Payload

    @model_validator(mode="after")
    def validate_payload_id(self) -> Self:
        if self.payload.id != self.entity_id:
            raise ValueError("payload.id must equal entityId")
        return self


class AthleteUpsert(Upsert):
    entity: Literal["athlete"]
    payload: payloads.AthletePayload


class GroupUpsert(Upsert):
    entity: Literal["group"]
    payload: payloads.GroupPayload


class TagUpsert(Upsert):
    entity: Literal["tag"]
    payload: payloads.TagPayload


class ExerciseUpsert(Upsert):
    entity: Literal["exercise"]
    payload: payloads.ExercisePayload


class TargetUpsert(Upsert):
    entity: Literal["target"]
    payload: payloads.TargetPayload


class SessionUpsert(Upsert):
    entity: Literal["session"]
    payload: payloads.SessionPayload


class RepUpsert(Upsert):
    entity: Literal["rep"]
    payload: payloads.RepPayload


class ProfileUpsert(Upsert):
    entity: Literal["profile"]
    payload: payloads.ProfilePayload


AnyUpsert = (
    AthleteUpsert
    | GroupUpsert
    | TagUpsert
    | ExerciseUpsert
    | TargetUpsert
    | SessionUpsert
    | RepUpsert
    | ProfileUpsert
)
Change = AnyUpsert | Deletion

# The discriminators select one model, so that an error names the invalid field of that model
# only. They stay out of `Change`, because OpenAPI cannot express nested discriminators.
TaggedUpsert = Annotated[AnyUpsert, Field(discriminator="entity")]
TaggedChange = Annotated[TaggedUpsert | Deletion, Field(discriminator="op")]

UPSERT_ADAPTER: TypeAdapter[AnyUpsert] = TypeAdapter(TaggedUpsert)
CHANGE_ADAPTER: TypeAdapter[Change] = TypeAdapter(TaggedChange)
