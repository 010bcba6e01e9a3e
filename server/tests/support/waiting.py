import time

TIMEOUT_SECONDS = 30


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"the predicate is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.01)
