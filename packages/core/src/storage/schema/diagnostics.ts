export const DIAGNOSTICS_TABLES = `
-- One row from the first start of the monitoring agent until the user opts out.
CREATE TABLE diagnostics_identity (install_id TEXT NOT NULL) STRICT;

-- Events that wait for a connection, as JSON, in the order of their keys.
CREATE TABLE diagnostics_queue (key INTEGER PRIMARY KEY, event TEXT NOT NULL) STRICT;
`;
