"""bcrypt hashes of passwords and reset codes."""

import bcrypt

BCRYPT_ROUNDS = 12


def hash_secret(secret: str) -> str:
    return bcrypt.hashpw(secret.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    if secret_hash is None:
        # Equal work, so that the response time does not reveal whether the account exists.
        hash_secret(secret)
        return False
    return bcrypt.checkpw(secret.encode(), secret_hash.encode())
