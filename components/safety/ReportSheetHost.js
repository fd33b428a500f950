export function ReportSheetHost() {
  return null;
}
