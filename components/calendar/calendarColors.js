export const calendarColors = { cell: '#121214', planDateCell: '#3f3f46' }
