-- Items are short-lived and read often, so compression costs more time than its space is worth.
ALTER TABLE items ALTER COLUMN segments SET STORAGE EXTERNAL;
