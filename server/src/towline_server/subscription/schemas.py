from towline_server.schemas import ApiModel, Timestamp


class SubscriptionResponse(ApiModel):
    active: bool
    checked_at: Timestamp
