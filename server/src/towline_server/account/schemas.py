from towline_server.auth.schemas import Email, NewPassword
from towline_server.schemas import ApiModel


class NewCoach(ApiModel):
    email: Email
    # None for a coach who chooses a password with an invitation code.
    password: NewPassword | None
    subscription_active: bool
