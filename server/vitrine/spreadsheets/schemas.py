from typing import Literal
from uuid import UUID

from pydantic import Field

from vitrine.items.schemas import Karat, MetalType
from vitrine.schemas import OMITTED, JsonDecimal, RequestSchema, Schema
from vitrine.stores.schemas import PickListKind

MAX_LISTED_COUNT = 50
MAX_LISTED_INVALID_COUNT = 200
TRUNCATED_LIST = f"The first {MAX_LISTED_COUNT}."

FileFormat = Literal["csv", "xlsx"]
DecimalSeparator = Literal[".", ","]
# In the order of an export's columns.
ImportField = Literal[
    "productCode",
    "productNo",
    "name",
    "category",
    "metalType",
    "karat",
    "colour",
    "grossWeightG",
    "netWeightG",
    "stoneDetails",
    "size",
    "price",
    "certificateNo",
    "location",
    "quantity",
    "status",
    "rfidTagId",
    "barcodeId",
    "notes",
]


class ImportDefaults(RequestSchema):
    """Values for new items whose row gives none. They never change an existing item."""

    metal_type: MetalType | None = None
    karat: Karat | None = None
    location_id: UUID | None = None


class ImportUpdate(RequestSchema):
    """An absent key keeps its value, so `{}` compares the file with the current stock again."""

    column_mapping: dict[int, ImportField | None] = Field(
        default_factory=dict,
        description="A field by column index, or null to ignore the column. "
        "The column that had the field before loses it.",
    )
    defaults: ImportDefaults = Field(
        default_factory=ImportDefaults, description="Null clears a default."
    )
    decimal_separator: DecimalSeparator = Field(
        default=OMITTED, description="The answer to `decimalQuestion`."
    )
    update_stock: bool = Field(
        default=OMITTED, description="Let quantity, status and location of existing items change."
    )


class ImportCommit(RequestSchema):
    skip_invalid_rows: bool = False


class ImportResult(Schema):
    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int = Field(description="Headings, totals and invalid rows.")


class ImportFieldOption(Schema):
    field: ImportField
    label: str


class ImportColumn(Schema):
    index: int
    header: str = Field(description="`Column C` if the file gives no name.")
    sample_values: list[str] = Field(description="Up to 3 distinct values.")
    field: ImportField | None = Field(description="Null if the column is ignored.")


class NeededDefaults(Schema):
    """How many new rows lack each value, whether or not its default is set. 0: not needed."""

    metal_type: int
    karat: int
    location_id: int


class DecimalOption(Schema):
    decimal_separator: DecimalSeparator
    label: str = Field(description="The value under this reading, such as `1.8 g`.")


class DecimalQuestion(Schema):
    message: str
    options: list[DecimalOption]
    answer: DecimalSeparator | None = Field(
        description="While null, the preview assumes the first option and a commit is refused."
    )


class ImportNotice(Schema):
    """Something that was derived, generated or assumed."""

    message: str
    row_count: int | None = Field(description="Null if it concerns the whole file.")


class NewImportRow(Schema):
    row_number: int
    product_code: str
    product_no: str
    name: str
    metal_type: str
    karat: int | None
    colour: str
    gross_weight_g: JsonDecimal | None
    net_weight_g: JsonDecimal | None
    price: JsonDecimal | None
    location: str
    quantity: int
    rfid_tag_id: str | None
    barcode_id: str | None


class ImportFieldChange(Schema):
    field: ImportField
    label: str
    old_value: str = Field(description="Ready to show. Empty if there is no value.")
    new_value: str


class UpdatedImportRow(Schema):
    row_number: int
    item_id: UUID
    product_code: str
    name: str
    changes: list[ImportFieldChange]


class UnchangedImportRow(Schema):
    row_number: int
    product_code: str
    name: str


class SkippedImportRow(Schema):
    row_number: int
    reason: str
    text: str = Field(description="The start of the row.")


class InvalidImportRow(Schema):
    row_number: int
    column: str = Field(description="The header, or the field's label if no column has the field.")
    value: str
    message: str


class NewPickListValue(Schema):
    kind: PickListKind
    value: str


class ImportPreview(Schema):
    """What a commit would do. Totals cover the new, updated and unchanged items afterwards."""

    id: UUID
    file_name: str
    header_row_number: int | None
    columns: list[ImportColumn]
    field_options: list[ImportFieldOption] = Field(description="What a column can be mapped to.")
    defaults: ImportDefaults
    needed_defaults: NeededDefaults
    decimal_question: DecimalQuestion | None
    update_stock: bool
    stock_difference_count: int = Field(
        description="Existing items whose quantity, status or location differs in the file, "
        "whether or not `updateStock` is on."
    )
    notices: list[ImportNotice]

    new_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int
    invalid_count: int
    new_rows: list[NewImportRow] = Field(description=TRUNCATED_LIST)
    updated_rows: list[UpdatedImportRow] = Field(description=TRUNCATED_LIST)
    unchanged_rows: list[UnchangedImportRow] = Field(description=TRUNCATED_LIST)
    skipped_rows: list[SkippedImportRow] = Field(description=TRUNCATED_LIST)
    invalid_rows: list[InvalidImportRow] = Field(
        description=f"The first {MAX_LISTED_INVALID_COUNT}."
    )

    total_quantity: int
    total_gross_weight_g: JsonDecimal
    total_net_weight_g: JsonDecimal

    new_location_count: int
    new_locations: list[str] = Field(description=TRUNCATED_LIST)
    new_pick_list_value_count: int
    new_pick_list_values: list[NewPickListValue] = Field(description=TRUNCATED_LIST)
