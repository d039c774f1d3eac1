<resources>
  <color name="paper">#FFFFFF</color>
  <color name="accent">#FF492F</color>
</resources>
