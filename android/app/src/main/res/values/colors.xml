<resources>
    <color name="page">#F8F8F8</color>
    <color name="control">#5568D3</color>
</resources>
