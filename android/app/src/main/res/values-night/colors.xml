<resources>
  <color name="page">#0A101E</color>
</resources>
