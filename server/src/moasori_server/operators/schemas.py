from moasori_server.schemas import CamelCaseModel


class OperatorResponse(CamelCaseModel):
    email: str
