<resources>
    <bool name="is_right_to_left">true</bool>
</resources>
