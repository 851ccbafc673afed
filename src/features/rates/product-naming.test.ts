import { describe, expect, it } from 'vitest'
import { listQueryWords, measureNaming } from './product-naming.ts'

const measureQuery = (query, description) =>
  measureNaming(description, listQueryWords(query))

describe('measureNaming', () => {
  it.each([
    ['milk', 'Milk churns of steel'],
    ['milk', 'Drinks containing milk or cream'],
    ['paneer', 'Cheese, other than paneer'],
    ['paint', 'Paintings and sketches'],
    ['diesel', 'Diesel or petrol engines'],
    ['car insurance', 'Motor cars'],
    ['insurance of cars', 'Motor cars'],
  ])('finds no "%s" in "%s"', (query, description) => {
    expect(measureQuery(query, description)).toBe(0)
  })

  it.each([
    ['cake', 'Buns, cakes and tarts'],
    ['shoes', 'Footwear with leather soles'],
    ['papad', 'Pappad, by any name'],
  ])('finds exactly "%s" in "%s"', (query, description) => {
    expect(measureQuery(query, description)).toBe(1)
  })

  it('reads two words as the compound that they spell', () => {
    expect(measureQuery('toothbrush', 'Tooth brushes')).toBeGreaterThan(0)
  })

  it('scores a product for one use below the product itself', () => {
    expect(measureQuery('tyres', 'Tyres for carts')).toBeLessThan(
      measureQuery('tyres', 'Tyres'),
    )
  })
})
