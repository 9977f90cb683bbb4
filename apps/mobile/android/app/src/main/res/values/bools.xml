<resources>
    <bool name="is_right_to_left">false</bool>
</resources>
