INSERT INTO item_sales (store_id, business_date, item_id, name, sold_quantity, unit_price, cost, ordered_at)
SELECT store_id, settled_business_date, item_id, name, CASE WHEN status = 'completed' THEN quantity ELSE 0 END,
	unit_price, unit_cost * quantity, created_at
FROM orders JOIN order_lines ON order_id = orders.id
WHERE settled_business_date IS NOT NULL
ORDER BY store_id, settled_business_date;
