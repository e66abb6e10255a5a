-- Up Migration
CREATE TABLE usage_totals (
  date date NOT NULL,
  event text NOT NULL,
  count bigint NOT NULL CHECK (count > 0),
  PRIMARY KEY (date, event)
);

-- Down Migration
DROP TABLE usage_totals;
