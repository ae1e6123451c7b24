"""Defects in the SOAP adapter."""

from collections.abc import Sequence
from datetime import datetime

from practice_shop.defects.definition import Defect
from practice_shop.domain.entities import OrderItem
from practice_shop.domain.errors import ErrorKind
from practice_shop.sandbox.soap.contract import SchemaViolation
from practice_shop.sandbox.soap.envelopes import SOAP_11, FaultCode, SoapVersion
from practice_shop.sandbox.soap.policy import SoapPolicy


class StockFaultAsSuccess(SoapPolicy):
    def get_fault_status(self, version: SoapVersion, fault_code: FaultCode, code: str) -> int:
        if code == "insufficient_stock":
            return 200
        return super().get_fault_status(version, fault_code, code)


class NotFoundAsReceiverFault(SoapPolicy):
    def get_fault_code(self, kind: ErrorKind, code: str) -> FaultCode:
        if kind is ErrorKind.NOT_FOUND:
            return FaultCode.RECEIVER
        return super().get_fault_code(kind, code)


class MissingOrderAsReceiverFault(SoapPolicy):
    def get_fault_code(self, kind: ErrorKind, code: str) -> FaultCode:
        if code == "order_not_found":
            return FaultCode.RECEIVER
        return super().get_fault_code(kind, code)


class FaultAlwaysSoap11(SoapPolicy):
    def get_fault_version(self, request_version: SoapVersion) -> SoapVersion:
        return SOAP_11


class PatternUnchecked(SoapPolicy):
    def select_violations(self, violations: Sequence[SchemaViolation]) -> list[SchemaViolation]:
        return [item for item in violations if item.type_name != "SCHEMAV_CVC_PATTERN_VALID"]


class MandatoryHeaderIgnored(SoapPolicy):
    def check_mandatory_headers(self, unknown_names: Sequence[str]) -> None:
        pass


class OutdatedSearchNamespace(SoapPolicy):
    def get_response_namespace(self, operation_name: str) -> str:
        if operation_name == "SearchProducts":
            return "urn:moonbasket:store"
        return super().get_response_namespace(operation_name)


class LinesCountedAsUnits(SoapPolicy):
    def count_units(self, items: Sequence[OrderItem]) -> int:
        return len(items)


class LocalDateFormat(SoapPolicy):
    def format_order_time(self, created_at: datetime, operation_name: str) -> str:
        if operation_name == "GetOrder":
            return created_at.strftime("%m/%d/%Y %H:%M")
        return super().format_order_time(created_at, operation_name)


DEFECTS = (
    Defect("soap-stock-fault-is-200", StockFaultAsSuccess),
    Defect("soap-not-found-blames-server", NotFoundAsReceiverFault, MissingOrderAsReceiverFault),
    Defect("soap-fault-in-wrong-version", FaultAlwaysSoap11),
    Defect("soap-reference-pattern-unchecked", PatternUnchecked),
    Defect("soap-must-understand-ignored", MandatoryHeaderIgnored),
    Defect("soap-search-namespace-wrong", OutdatedSearchNamespace),
    Defect("soap-unit-count-counts-lines", LinesCountedAsUnits),
    Defect("soap-date-breaks-schema", LocalDateFormat),
)
