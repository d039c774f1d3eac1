import { createContext, useContext } from 'react'

export const WidgetsContext = createContext(null)

export const useWidgets = () => useContext(WidgetsContext)
