"""The content of each synced entity. Every value that a form of the app accepts is valid here."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, StrictBool, StrictFloat, StrictInt

from towline_server.schemas import ApiModel, Timestamp
from towline_server.sync.samples import Samples

# PostgreSQL cannot store NUL in text. Pydantic itself refuses lone surrogates.
ShortText = Annotated[str, Field(max_length=200, pattern=r"^[^\x00]*$")]
Name = Annotated[ShortText, Field(min_length=1)]
Magnitude = Annotated[StrictFloat, Field(ge=0)]
LoadKg = Annotated[StrictFloat, Field(ge=0, le=1000)]
BodyMassKg = Annotated[StrictFloat, Field(ge=15, le=250)]
SpeedSettingMs = Annotated[StrictFloat, Field(ge=0.05, le=20)]
ExerciseDistanceM = Annotated[StrictFloat, Field(ge=1, le=200)]

Mode = Literal["resisted", "assisted", "isokinetic", "isotonic", "variable"]
Category = Literal["sprint", "changeOfDirection", "strength"]
Direction = Literal["away", "toward"]


class Payload(ApiModel):
    id: UUID
    updated_at: Timestamp


class AthleteChildPayload(Payload):
    """A record that is deleted with its athlete."""

    athlete_id: UUID


class AthletePayload(Payload):
    name: Name
    body_mass_kg: BodyMassKg | None = None
    height_cm: Annotated[StrictFloat, Field(ge=80, le=250)] | None = None
    birth_year: Annotated[StrictInt, Field(ge=1900, le=2100)] | None = None
    tag_ids: list[UUID] = Field(max_length=1000)
    group_ids: list[UUID] = Field(max_length=1000)
    created_at: Timestamp


class GroupPayload(Payload):
    name: Name


class TagPayload(Payload):
    label: Name


class ExercisePayload(Payload):
    name: Name
    machine_type: Literal["sprint", "strength"]
    mode: Mode
    category: Category
    direction: Direction = "away"
    loading_method: Literal["fixedKg", "percentBW", "speedDecrement", "variable"]
    preset_value: StrictFloat = Field(ge=0, le=1000)
    distance_m: ExerciseDistanceM | None = None
    reps: Annotated[StrictInt, Field(ge=1, le=100)] | None = None
    synchro: StrictBool
    max_speed_ms: SpeedSettingMs | None = None
    eccentric_load_pct: Annotated[StrictFloat, Field(ge=10, le=300)] | None = None
    variable_gain_kg_per_mps: Annotated[StrictFloat, Field(ge=-50, le=50)] | None = None
    threshold_speed_ms: Annotated[StrictFloat, Field(ge=0, le=20)] | None = None


class TargetPayload(AthleteChildPayload):
    exercise_id: UUID
    is_assisted: StrictBool = False
    target_speed_ms: SpeedSettingMs | None = None
    target_load_kg: LoadKg | None = None
    target_decrement_pct: Annotated[StrictFloat, Field(ge=0, le=90)] | None = None


class SessionPayload(Payload):
    name: Name | None = None
    kind: Literal["training", "profile"] = "training"
    status: Literal["active", "completed", "abandoned"]
    started_at: Timestamp
    ended_at: Timestamp | None = None
    athlete_ids: list[UUID] = Field(max_length=10_000)
    exercise_ids: list[UUID] = Field(default=[], max_length=1000)


class RepPayload(AthleteChildPayload):
    model_config = ConfigDict(val_json_bytes="base64")

    session_id: UUID
    exercise_id: UUID
    exercise_name: Name
    exercise_distance_m: ExerciseDistanceM | None = None
    category: Category = "sprint"
    direction: Direction = "away"
    mode: Mode
    machine_ids: list[ShortText] = Field(min_length=1, max_length=2)
    load_kg: LoadKg
    body_mass_kg: BodyMassKg | None = None
    body_side: Literal["left", "right"] | None = None
    peak_speed_ms: Magnitude
    peak_force_n: Magnitude
    peak_power_w: Magnitude
    duration_s: Magnitude
    distance_m: Magnitude | None = None
    finish_time_s: Magnitude | None = None
    samples: Samples
    status: Literal["valid", "discarded"]
    recorded_at: Timestamp


class ProfilePoint(ApiModel):
    load_kg: StrictFloat
    peak_speed_ms: StrictFloat
    rep_id: UUID


class ProfilePayload(AthleteChildPayload):
    created_at: Timestamp
    points: list[ProfilePoint] = Field(max_length=100)
    slope: StrictFloat
    v0: StrictFloat
    l0: StrictFloat | None = None
    r2: StrictFloat
