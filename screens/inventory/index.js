import InventoryScreen from "./InventoryScreen.js";
import ProductFormScreen from "./ProductFormScreen.js";
import ScanStockScreen from "./ScanStockScreen.js";

export const inventoryScreens = {
  Inventory: InventoryScreen,
  ProductForm: ProductFormScreen,
  ScanStock: ScanStockScreen,
};
