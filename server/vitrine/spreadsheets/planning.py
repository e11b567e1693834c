"""Compares a table with the stock. The result is a preview for the owner and a plan to commit."""

from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from vitrine.spreadsheets.cell_values import CellParser
from vitrine.spreadsheets.cells import Cell, Row, format_cell, truncate_text
from vitrine.spreadsheets.decimal_separators import choose_decimal_separator
from vitrine.spreadsheets.fields import FIELD_LABELS, WEIGHT_FIELDS, InvalidRowError, format_value
from vitrine.spreadsheets.headers import get_weight_unit
from vitrine.spreadsheets.name_lists import NameLists
from vitrine.spreadsheets.plans import ImportOptions, ImportPlan, ItemValues, PlannedUpdate
from vitrine.spreadsheets.report_rows import split_report_rows
from vitrine.spreadsheets.row_resolver import ExistingRow, NewRow, RowResolver
from vitrine.spreadsheets.schemas import (
    MAX_LISTED_COUNT,
    MAX_LISTED_INVALID_COUNT,
    ImportColumn,
    ImportFieldChange,
    ImportFieldOption,
    ImportNotice,
    ImportPreview,
    InvalidImportRow,
    NeededDefaults,
    NewImportRow,
    UnchangedImportRow,
    UpdatedImportRow,
)
from vitrine.spreadsheets.stock import FieldValues, StockSnapshot
from vitrine.spreadsheets.tables import Table, get_sample_values

SAMPLE_VALUE_COUNT = 3
FIELD_OPTIONS = [ImportFieldOption(field=name, label=label) for name, label in FIELD_LABELS.items()]


@dataclass
class RowResults:
    """Accumulates every write, and the first rows of each kind for the preview."""

    table: Table
    options: ImportOptions
    names: NameLists
    new_items: list[str] = field(default_factory=list)
    new_item_location_ids: set[UUID] = field(default_factory=set)
    updates: list[str] = field(default_factory=list)
    new_rows: list[NewImportRow] = field(default_factory=list)
    updated_rows: list[UpdatedImportRow] = field(default_factory=list)
    unchanged_rows: list[UnchangedImportRow] = field(default_factory=list)
    invalid_rows: list[InvalidImportRow] = field(default_factory=list)
    unchanged_count: int = 0
    invalid_count: int = 0
    quantity: int = 0
    gross_weight: Decimal = Decimal(0)
    net_weight: Decimal = Decimal(0)

    def add_valid_row(self, row_number: int, row: NewRow | ExistingRow) -> None:
        quantity = row.values["quantity"]
        self.quantity += quantity
        self.gross_weight += (row.values.get("grossWeightG") or 0) * quantity
        self.net_weight += (row.values.get("netWeightG") or 0) * quantity

        if isinstance(row, NewRow):
            self.new_items.append(row.item.model_dump_json())
            self.new_item_location_ids.add(row.item.location_id)
            if len(self.new_rows) < MAX_LISTED_COUNT:
                details = {"row_number": row_number, "location": row.values["location"]}
                self.new_rows.append(NewImportRow.model_validate(row.item.model_dump() | details))
        elif row.replaced_values:
            self._add_update(row_number, row)
        else:
            self.unchanged_count += 1
            if len(self.unchanged_rows) < MAX_LISTED_COUNT:
                code, name = row.values["productCode"], row.values["name"]
                self.unchanged_rows.append(
                    UnchangedImportRow(row_number=row_number, product_code=code, name=name)
                )

    def add_invalid_row(self, row: Row, error: InvalidRowError) -> None:
        index = self.options.column_indexes.get(error.field)
        if index is None:
            self._add_problem(row, FIELD_LABELS[error.field], "", str(error))
        else:
            self._add_problem(row, self.table.headers[index], row.get_cell(index), str(error))

    def add_shifted_row(self, row: Row) -> None:
        message = "This row has more cells than there are columns. Check it for a stray separator"
        self._add_problem(row, self.table.headers[len(row.cells) - 1], row.cells[-1], message)

    def _add_problem(self, row: Row, column: str, cell: Cell, message: str) -> None:
        self.invalid_count += 1
        if len(self.invalid_rows) < MAX_LISTED_INVALID_COUNT:
            value = truncate_text(format_cell(cell))
            self.invalid_rows.append(
                InvalidImportRow(row_number=row.number, column=column, value=value, message=message)
            )

    def _create_item_values(self, values: FieldValues) -> ItemValues:
        item_values: dict[str, object] = {str(name): value for name, value in values.items()}
        if item_values.pop("location", None):
            item_values["locationId"] = self.names.get_location_id(values["location"])
        return ItemValues.model_validate(item_values)

    def _add_update(self, row_number: int, row: ExistingRow) -> None:
        new_values = {name: row.values[name] for name in row.replaced_values}
        update = PlannedUpdate(
            item_id=row.item_id,
            old_values=self._create_item_values(row.replaced_values),
            new_values=self._create_item_values(new_values),
        )
        self.updates.append(update.model_dump_json(exclude_unset=True))
        if len(self.updated_rows) < MAX_LISTED_COUNT:
            changes = [
                ImportFieldChange(
                    field=name,
                    label=FIELD_LABELS[name],
                    old_value=format_value(name, old_value),
                    new_value=format_value(name, new_values[name]),
                )
                for name, old_value in row.replaced_values.items()
            ]
            self.updated_rows.append(
                UpdatedImportRow(
                    row_number=row_number,
                    item_id=row.item_id,
                    product_code=row.values["productCode"],
                    name=row.values["name"],
                    changes=changes,
                )
            )


def _describe_columns(table: Table, rows: list[Row], options: ImportOptions) -> list[ImportColumn]:
    fields_by_index = {index: name for name, index in options.column_indexes.items()}
    return [
        ImportColumn(
            index=index,
            header=header,
            sample_values=get_sample_values(rows or table.rows, index)[:SAMPLE_VALUE_COUNT],
            field=fields_by_index.get(index),
        )
        for index, header in enumerate(table.headers)
    ]


def _list_notices(table: Table, resolver: RowResolver) -> list[ImportNotice]:
    row_counts = dict.fromkeys(table.notices) | dict(sorted(resolver.notice_counts.items()))
    return [ImportNotice(message=message, row_count=count) for message, count in row_counts.items()]


def plan_import(
    import_id: UUID, table: Table, options: ImportOptions, stock: StockSnapshot
) -> tuple[ImportPreview, ImportPlan]:
    rows, skipped_rows = split_report_rows(table, options.column_indexes)
    decimal_separator, question = choose_decimal_separator(table, rows, options)
    weight_units = {
        name: get_weight_unit(table.headers[index])
        for name, index in options.column_indexes.items()
        if name in WEIGHT_FIELDS
    }
    parser = CellParser(decimal_separator, weight_units)
    resolver = RowResolver(rows, options, stock, parser, seed=import_id.int)
    names = resolver.names
    results = RowResults(table, options, names)
    for row in rows:
        if row.number in table.shifted_row_numbers:
            results.add_shifted_row(row)
            continue
        try:
            results.add_valid_row(row.number, resolver.resolve_row(row))
        except InvalidRowError as error:
            results.add_invalid_row(row, error)

    plan = ImportPlan(
        revision=stock.revision,
        new_items=results.new_items,
        new_item_location_ids=results.new_item_location_ids,
        updates=results.updates,
        new_location_names=names.new_location_names,
        new_pick_list_values=names.new_pick_list_values,
        unchanged_count=results.unchanged_count,
        skipped_count=len(skipped_rows),
        invalid_count=results.invalid_count,
        has_unanswered_question=question is not None and question.answer is None,
    )
    needed_counts = resolver.completer.needed_default_counts
    preview = ImportPreview(
        id=import_id,
        file_name=table.file_name,
        header_row_number=table.leading_rows[-1].number if table.leading_rows else None,
        columns=_describe_columns(table, rows, options),
        field_options=FIELD_OPTIONS,
        defaults=options.defaults,
        needed_defaults=NeededDefaults(
            metal_type=needed_counts["metalType"],
            karat=needed_counts["karat"],
            location_id=needed_counts["location"],
        ),
        decimal_question=question,
        update_stock=options.update_stock,
        stock_difference_count=resolver.stock_difference_count,
        notices=_list_notices(table, resolver),
        new_count=len(results.new_items),
        updated_count=len(results.updates),
        unchanged_count=results.unchanged_count,
        skipped_count=len(skipped_rows),
        invalid_count=results.invalid_count,
        new_rows=results.new_rows,
        updated_rows=results.updated_rows,
        unchanged_rows=results.unchanged_rows,
        skipped_rows=skipped_rows[:MAX_LISTED_COUNT],
        invalid_rows=results.invalid_rows,
        total_quantity=results.quantity,
        total_gross_weight_g=results.gross_weight,
        total_net_weight_g=results.net_weight,
        new_location_count=len(names.new_location_names),
        new_locations=list(names.new_location_names.values())[:MAX_LISTED_COUNT],
        new_pick_list_value_count=len(names.new_pick_list_values),
        new_pick_list_values=names.new_pick_list_values[:MAX_LISTED_COUNT],
    )
    return preview, plan
