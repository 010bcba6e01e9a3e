"""A rep's samples: 8-byte records that the server stores unchanged and transfers as base64."""

import math
from typing import Annotated

from pydantic import AfterValidator, WithJsonSchema

BYTES_PER_SAMPLE = 8
MAX_SAMPLE_COUNT = 200_000


def calculate_base64_length(byte_count: int) -> int:
    return 4 * math.ceil(byte_count / 3)


def validate_sample_count(samples: bytes) -> bytes:
    sample_count, remainder = divmod(len(samples), BYTES_PER_SAMPLE)
    if remainder:
        raise ValueError(f"expected a multiple of {BYTES_PER_SAMPLE} bytes, got {len(samples)}")
    if sample_count > MAX_SAMPLE_COUNT:
        raise ValueError(f"expected at most {MAX_SAMPLE_COUNT} samples, got {sample_count}")
    return samples


# The model that has this field decodes it, with `val_json_bytes="base64"`.
Samples = Annotated[
    bytes,
    AfterValidator(validate_sample_count),
    WithJsonSchema(
        {
            "type": "string",
            "contentEncoding": "base64",
            "maxLength": calculate_base64_length(MAX_SAMPLE_COUNT * BYTES_PER_SAMPLE),
        }
    ),
]
