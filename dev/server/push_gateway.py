class FakePushGateway:
    pass
