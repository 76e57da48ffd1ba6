export const CONTRACT_HASH = '826a6d628f30060f7fe5ea8ca1704b51cedc94e1';
