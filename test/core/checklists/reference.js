// The rules of a checklist, written plainly on a tree, to check the real ones against.
const leaf = (text, done = false) => ({ text, done, children: [] })
const isBlank = node => !node.text.trim()

export function toTree (entries) {
  const roots = []
  for (const { text, done, depth } of entries) (depth ? roots.at(-1).children : roots).push(leaf(text, done))
  return roots
}

const placesIn = roots => roots.flatMap(root => [
  { node: root, siblings: roots },
  ...root.children.map(node => ({ node, parent: root, siblings: root.children }))
])

const take = ({ node, siblings }) => siblings.splice(siblings.indexOf(node), 1)[0]
const putAfter = ({ node, siblings }, ...nodes) => siblings.splice(siblings.indexOf(node) + 1, 0, ...nodes)

function reopen (root) {
  if (root.children.some(child => !child.done)) root.done = false
}

function remove (place) {
  putAfter(place, ...place.node.children)
  take(place)
}

function move (direction, roots, { node, parent, siblings }) {
  const at = siblings.indexOf(node)
  const family = parent && roots[roots.indexOf(parent) + direction]
  if (siblings[at + direction]) {
    siblings.splice(at + direction, 0, take({ node, siblings }))
    reopen(parent ?? node)
  } else if (family) {
    family.children[direction < 0 ? 'push' : 'unshift'](take({ node, siblings }))
    reopen(family)
  }
}

const RULES = {
  type (roots, { node }, { text }) { node.text = text },
  enter (roots, place) {
    const { node, parent } = place
    if (node.children.length) node.children.unshift(leaf(''))
    else if (parent && !node.text && parent.children.at(-1) === node) return RULES.outdent(roots, place)
    else putAfter(place, leaf(''))
    reopen(parent ?? node)
  },
  toggle (roots, { node, parent }) {
    node.done = !node.done
    for (const child of node.children) child.done = node.done
    reopen(parent ?? node)
  },
  remove: (roots, place) => remove(place),
  moveUp: (roots, place) => move(-1, roots, place),
  moveDown: (roots, place) => move(1, roots, place),
  indent (roots, place) {
    const above = roots[roots.indexOf(place.node) - 1]
    if (place.parent || !above) return
    above.children.push(take(place), ...place.node.children.splice(0))
    reopen(above)
  },
  outdent (roots, { node, parent, siblings }) {
    if (!parent) return
    node.children = siblings.splice(siblings.indexOf(node)).slice(1)
    putAfter({ node: parent, siblings: roots }, node)
    reopen(node)
  },
  add (roots) {
    const last = placesIn(roots).at(-1)?.node
    if (!last || last.done || !isBlank(last)) roots.push(leaf(''))
  },
  untickAll: roots => placesIn(roots).forEach(({ node }) => { node.done = false }),
  removeTicked: roots => placesIn(roots).reverse().filter(({ node }) => node.done).forEach(remove)
}

export const knows = name => name in RULES

export function expectedAfter (entries, name, index, details) {
  const roots = toTree(entries)
  RULES[name](roots, placesIn(roots)[index], details)
  return roots
}
